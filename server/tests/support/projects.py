"""A project, with the requests that its members make. Set-up steps raise on an error status."""

from dataclasses import dataclass

from httpx2 import Response

from tests.support.users import User, create_user
from tests.support.values import generate_base64, generate_id
from tests.support.writes import build_write


def build_access(role: str, **fields) -> dict:
    return {
        "role": role,
        "assetScope": "all",
        "sampleScope": "all",
        "editScope": "all",
        "expiresAt": None,
        "assetIds": [],
        **fields,
    }


def build_assignment(*assets: dict) -> dict:
    return {"assetScope": "assigned", "assetIds": [asset["recordId"] for asset in assets]}


def build_grant(user: User) -> dict:
    return {"userId": user.id, "publicKey": user.public_key, "ciphertext": generate_base64()}


def build_project_request(owner: User, project_id: str | None = None) -> dict:
    project_id = project_id or generate_id()
    return {
        "id": project_id,
        "approvedKeys": generate_base64(),
        "grant": build_grant(owner),
        "writes": [build_write("project", recordId=project_id)],
    }


@dataclass(frozen=True)
class Project:
    id: str
    owner: User

    @property
    def path(self) -> str:
        return f"/projects/{self.id}"

    def find_summary(self, user: User) -> dict | None:
        projects = user.get_json("/projects")["projects"]
        return next((project for project in projects if project["id"] == self.id), None)

    def list_members(self, user: User | None = None) -> list[dict]:
        return (user or self.owner).get_json(f"{self.path}/members")["members"]

    def find_member(self, email: str) -> dict | None:
        return next((member for member in self.list_members() if member["email"] == email), None)

    def get_member_path(self, user: User) -> str:
        return f"{self.path}/members/{self.find_member(user.email)['id']}"

    def post_invite(self, inviter: User, email: str, role: str = "editor", **access) -> Response:
        body = {"email": email, **build_access(role, **access)}
        return inviter.post(f"{self.path}/members", json=body)

    def create_invite(self, email: str, role: str = "editor", **access) -> str:
        self.post_invite(self.owner, email, role, **access).raise_for_status()
        return self.find_member(email)["id"]

    def add_unapproved_member(self, role: str, **access) -> User:
        user = create_user(self.owner.server)
        invite_id = self.create_invite(user.email, role, **access)
        user.post(f"/invites/{invite_id}/accept").raise_for_status()
        return user

    def add_member(self, role: str, **access) -> User:
        user = self.add_unapproved_member(role, **access)
        self.put_keys(self.owner, self.build_approval(user)).raise_for_status()
        return user

    def change_access(self, user: User, role: str, **access) -> None:
        body = build_access(role, **access)
        self.owner.put(self.get_member_path(user), json=body).raise_for_status()

    def remove_member(self, user: User) -> None:
        self.owner.delete(self.get_member_path(user)).raise_for_status()

    def post_transfer(self, caller: User, new_owner: User) -> Response:
        body = {"membershipId": self.find_member(new_owner.email)["id"]}
        return caller.post(f"{self.path}/transfer", json=body)

    def list_events(self, **parameters) -> list[dict]:
        return self.owner.get_json(f"{self.path}/access-events", **parameters)

    def get_keys(self) -> dict:
        return self.owner.get_json(f"{self.path}/keys")

    def build_approval(self, *recipients: User) -> dict:
        keys = self.get_keys()
        return {
            "expectedRevision": keys["revision"],
            "keyVersion": keys["keyVersion"],
            "approvedKeys": generate_base64(),
            "grants": [build_grant(recipient) for recipient in recipients],
        }

    def build_rotation(self, *recipients: User) -> dict:
        approval = self.build_approval(*recipients)
        return {**approval, "keyVersion": approval["keyVersion"] + 1}

    def put_keys(self, user: User, body: dict) -> Response:
        return user.put(f"{self.path}/keys", json=body)

    def post_writes(self, user: User, *writes: dict) -> Response:
        return user.post(f"{self.path}/writes", json={"writes": writes})

    def push_writes(self, user: User, *writes: dict) -> list[str]:
        """Return the status of each write."""
        results = self.post_writes(user, *writes).raise_for_status().json()["results"]
        return [result["status"] for result in results]

    def add_record(self, user: User, write: dict) -> dict:
        assert self.push_writes(user, write) == ["applied"]
        return write

    def pull_page(self, user: User, **parameters) -> dict:
        return user.get_json(f"{self.path}/changes", **parameters)

    def find_record(self, user: User, write: dict) -> dict | None:
        records = self.pull_page(user)["records"]
        return next((record for record in records if record["id"] == write["recordId"]), None)

    def get_revisions(self, user: User, write: dict) -> Response:
        return user.get(f"{self.path}/records/{write['recordId']}/revisions")


def create_project(owner: User) -> Project:
    body = build_project_request(owner)
    owner.post("/projects", json=body).raise_for_status()
    return Project(body["id"], owner)


def upload_photo(user: User, photo: dict, content: bytes = b"encrypted image") -> Response:
    return user.post("/photos", data={"photoId": photo["recordId"]}, files={"file": content})

"""Each project operation twice: as an HTTP request, and as the SQL that has the same effect."""

from collections.abc import Callable
from dataclasses import dataclass

from httpx2 import Response

from tests.access.scenario import Scenario
from tests.support.projects import build_access
from tests.support.values import generate_email

PROJECT = "/projects/{projectId}"
MEMBER = "/projects/{projectId}/members/{membershipId}"


@dataclass(frozen=True)
class Operation:
    route: str
    statement: str
    build_body: Callable[[Scenario], dict | None] = lambda _scenario: None
    # The key in Scenario.ids of the membership that the operation acts on.
    target: str = "teammate_membership_id"

    def send_request(self, scenario: Scenario) -> Response:
        method, path = self.route.split()
        path = path.format(projectId=scenario.project.id, membershipId=scenario.ids[self.target])
        return scenario.caller.send_request(method, path, json=self.build_body(scenario))


def build_approval(scenario: Scenario) -> dict:
    teammate = scenario.teammate
    grant = {"userId": teammate.id, "publicKey": teammate.public_key, "ciphertext": "AAAA"}
    # Revision 1 is the project's creation, and revision 2 is the caller's approval.
    return {"expectedRevision": 2, "keyVersion": 1, "approvedKeys": "AAAA", "grants": [grant]}


def build_role_change(target: str, role: str) -> Operation:
    statement = f"UPDATE membership SET role = '{role}' WHERE id = %({target})s"
    return Operation(f"PUT {MEMBER}", statement, lambda _scenario: build_access(role), target)


def build_removal(target: str) -> Operation:
    statement = f"DELETE FROM membership WHERE id = %({target})s"
    return Operation(f"DELETE {MEMBER}", statement, target=target)


OPERATIONS = {
    "list_members": Operation(
        f"GET {PROJECT}/members", "SELECT FROM membership WHERE id = %(teammate_membership_id)s"
    ),
    "read_changes": Operation(
        f"GET {PROJECT}/changes", "SELECT FROM project_counter WHERE project_id = %(project_id)s"
    ),
    "read_access_log": Operation(
        f"GET {PROJECT}/access-events", "SELECT FROM access_event WHERE project_id = %(project_id)s"
    ),
    "read_key_holders": Operation(
        f"GET {PROJECT}/keys",
        "SELECT FROM key_grant "
        "WHERE project_id = %(project_id)s AND user_id IS DISTINCT FROM get_caller_id()",
    ),
    "update_key_state": Operation(
        f"PUT {PROJECT}/keys",
        "UPDATE project_key_state SET key_version = 2 WHERE project_id = %(project_id)s",
        build_approval,
    ),
    "grant_key": Operation(
        f"PUT {PROJECT}/keys",
        "INSERT INTO key_grant VALUES (%(project_id)s, %(teammate_id)s, 'AAAA', 1, 'AAAA')",
        build_approval,
    ),
    "invite": Operation(
        f"POST {PROJECT}/members",
        "INSERT INTO membership (project_id, email, role, status) "
        "VALUES (%(project_id)s, 'new@example.com', 'admin', 'invited')",
        lambda _scenario: build_access("admin", email=generate_email()),
    ),
    "resend_invite": Operation(
        f"POST {MEMBER}/resend",
        "UPDATE membership SET added_at = now() WHERE id = %(invite_id)s",
        target="invite_id",
    ),
    "revoke_invite": build_removal("invite_id"),
    "change_member": build_role_change("teammate_membership_id", "admin"),
    "assign_asset": Operation(
        f"PUT {MEMBER}",
        "INSERT INTO asset_assignment VALUES (%(teammate_membership_id)s, %(asset_id)s)",
        lambda scenario: build_access(
            "viewer", assetScope="assigned", assetIds=[scenario.ids["asset_id"]]
        ),
    ),
    "remove_member": build_removal("teammate_membership_id"),
    "make_self_admin": build_role_change("own_membership_id", "admin"),
    "leave": build_removal("own_membership_id"),
    "demote_owner": build_role_change("owner_membership_id", "viewer"),
    "remove_owner": build_removal("owner_membership_id"),
    "transfer_ownership": Operation(
        f"POST {PROJECT}/transfer",
        "SELECT transfer_ownership(%(project_id)s, %(teammate_id)s)",
        lambda scenario: {"membershipId": scenario.ids["teammate_membership_id"]},
    ),
    "delete_project": Operation(f"DELETE {PROJECT}", "SELECT delete_project(%(project_id)s)"),
}

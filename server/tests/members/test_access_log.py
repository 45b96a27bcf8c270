from tests.support.projects import build_assignment
from tests.support.users import replace_account_key


def list_entries(project):
    """Return (action, actor, subject) of each event after the project's creation, oldest first."""
    events = reversed(project.list_events()[:-1])
    return [(event["action"], event["actorName"], event["subjectName"]) for event in events]


def test_log_starts_with_the_projects_creation(project, owner):
    [event] = project.list_events()

    assert (event["action"], event["actorName"]) == ("project_created", owner.email)


def test_log_records_each_step_of_a_membership(project, owner, editor):
    project.change_access(editor, "viewer")
    replace_account_key(editor)
    project.remove_member(editor)
    project.put_keys(owner, project.build_rotation(owner))

    assert list_entries(project) == [
        ("invited", owner.email, editor.email),
        ("invite_accepted", editor.email, None),
        ("key_approved", owner.email, editor.email),
        ("access_changed", owner.email, editor.email),
        ("key_reset", editor.email, None),
        ("removed", owner.email, editor.email),
        ("key_rotated", owner.email, None),
    ]


def test_log_records_invites_that_are_not_accepted(project, owner, user):
    invite_path = f"{project.path}/members/{project.create_invite(user.email)}"
    owner.post(f"{invite_path}/resend")
    owner.delete(invite_path)
    user.post(f"/invites/{project.create_invite(user.email)}/decline")

    assert list_entries(project) == [
        ("invited", owner.email, user.email),
        ("invite_resent", owner.email, user.email),
        ("invite_revoked", owner.email, user.email),
        ("invited", owner.email, user.email),
        ("invite_declined", user.email, None),
    ]


def test_log_records_a_transfer(project, owner, editor):
    project.post_transfer(owner, editor)

    assert list_entries(project)[-1] == ("ownership_transferred", owner.email, editor.email)


def test_event_has_the_new_access(project, editor, asset):
    project.change_access(editor, "viewer", **build_assignment(asset))

    event = project.list_events()[0]
    assert event["assignedAssetCount"] == 1
    assert event["access"] == {
        "role": "viewer",
        "assetScope": "assigned",
        "sampleScope": "all",
        "editScope": "all",
        "expiresAt": None,
    }


def test_event_has_the_actors_name_at_the_time(project, owner, editor):
    owner.patch("/account", json={"displayName": "Before"})
    project.remove_member(editor)

    owner.patch("/account", json={"displayName": "After"})

    assert project.list_events()[0]["actorName"] == "Before"


def test_log_is_paged_by_100_events(database, project, owner):
    database.execute(
        "INSERT INTO access_event (project_id, action, actor_id, actor_name) "
        "SELECT %s, 'key_rotated', %s, 'Owner' FROM generate_series(1, 100)",
        [project.id, owner.id],
    )

    first_page = project.list_events()
    second_page = project.list_events(before=first_page[-1]["id"])

    assert len(first_page) == 100
    assert [event["action"] for event in second_page] == ["project_created"]

import pytest

from quadrat.live import router
from tests.support.projects import build_assignment, create_project
from tests.support.sockets import open_socket, receive_notice, wait_for_close_code
from tests.support.users import replace_account_key, sign_in
from tests.support.waiting import wait_until
from tests.support.writes import build_asset, build_sample

POLICY_VIOLATION = 1008
SERVICE_RESTART = 1012

ACCESS_LOSSES = {
    "removed": lambda project, member: project.remove_member(member),
    "signed_out": lambda project, member: member.post("/auth/logout"),
    "account_deleted": lambda project, member: member.delete("/account"),
    "project_deleted": lambda project, member: project.owner.delete(project.path),
    "key_reset_on_another_device": lambda project, member: replace_account_key(
        sign_in(member.server, member.email)
    ),
    "end_date_in_the_past": lambda project, member: project.change_access(
        member, "editor", expiresAt="2001-01-01T00:00:00Z"
    ),
}


@pytest.fixture(autouse=True)
def disable_heartbeats(monkeypatch):
    """A heartbeat checks access too, which would conceal a missing notice."""
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_S", 3600)


def trigger_access_notice(project):
    project.owner.patch("/account", json={"displayName": "Renamed"}).raise_for_status()


def build_records_notice(project):
    return {"type": "records", "cursor": project.pull_page(project.owner)["cursor"]}


def assert_no_records_notice(socket, project):
    """Notices arrive in commit order, so a records notice would precede this access notice."""
    trigger_access_notice(project)
    assert receive_notice(socket) == {"type": "access"}


def terminate_listeners(database):
    database.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
    )


def test_write_sends_a_notice_with_only_the_cursor(project, owner, editor):
    cursor_before = project.pull_page(owner)["cursor"]

    with open_socket(owner, project) as socket:
        project.add_record(editor, build_asset())

        assert receive_notice(socket) == {"type": "records", "cursor": cursor_before + 1}


def test_role_change_sends_an_access_notice(project, editor):
    with open_socket(editor, project) as socket:
        project.change_access(editor, "viewer")

        assert receive_notice(socket) == {"type": "access"}


def test_write_to_another_project_sends_no_notice(project, owner):
    with open_socket(owner, project) as socket:
        create_project(owner).add_record(owner, build_asset())

        assert_no_records_notice(socket, project)


def test_replayed_write_sends_no_notice(project, owner, asset):
    with open_socket(owner, project) as socket:
        project.push_writes(owner, asset)

        assert_no_records_notice(socket, project)


@pytest.mark.parametrize("limit", [{"assetScope": "assigned"}, {"sampleScope": "own"}])
def test_hidden_write_sends_no_notice(project, owner, asset, limit):
    with open_socket(project.add_member("viewer", **limit), project) as socket:
        project.add_record(owner, build_sample(asset))

        assert_no_records_notice(socket, project)


def test_visible_write_sends_a_notice_to_a_limited_member(project, owner, asset):
    with open_socket(project.add_member("viewer", **build_assignment(asset)), project) as socket:
        project.add_record(owner, build_sample(asset))

        assert receive_notice(socket) == build_records_notice(project)


def test_new_limit_applies_to_an_open_socket(project, owner, editor):
    with open_socket(editor, project) as socket:
        project.change_access(editor, "editor", **build_assignment())
        receive_notice(socket)

        project.add_record(owner, build_asset())

        assert_no_records_notice(socket, project)


@pytest.mark.parametrize("access_loss", ACCESS_LOSSES)
def test_loss_of_access_closes_the_socket(project, editor, access_loss):
    with open_socket(editor, project) as socket:
        ACCESS_LOSSES[access_loss](project, editor)

        assert wait_for_close_code(socket) == POLICY_VIOLATION


def test_idle_socket_closes_when_the_end_date_passes(database, project, editor):
    with open_socket(editor, project) as socket:
        database.execute(
            "UPDATE membership SET expires_at = now() + interval '0.5 s' WHERE user_id = %s",
            [editor.id],
        )
        trigger_access_notice(project)

        assert wait_for_close_code(socket) == POLICY_VIOLATION


def test_hidden_writes_do_not_postpone_the_heartbeat(monkeypatch, project, owner):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_S", 0.5)

    def push_and_check_for_heartbeat():
        project.add_record(owner, build_asset())
        try:
            return "heartbeat" in socket.recv(timeout=0)
        except TimeoutError:
            return False

    with open_socket(project.add_member("viewer", **build_assignment()), project) as socket:
        wait_until(push_and_check_for_heartbeat)


def test_notice_reaches_a_socket_on_another_worker(start_server, project, owner, editor):
    with open_socket(owner.connect_to(start_server()), project) as socket:
        project.add_record(editor, build_asset())

        assert receive_notice(socket) == build_records_notice(project)


def test_removal_closes_a_socket_on_another_worker(start_server, project, editor):
    with open_socket(editor.connect_to(start_server()), project) as socket:
        project.remove_member(editor)

        assert wait_for_close_code(socket) == POLICY_VIOLATION


def test_worker_that_loses_its_listen_connection_closes_its_sockets(database, project, owner):
    with open_socket(owner, project) as socket:
        terminate_listeners(database)

        assert wait_for_close_code(socket) == SERVICE_RESTART


@pytest.mark.parametrize(
    "cause_failure",
    [terminate_listeners, lambda database: database.execute("NOTIFY quadrat_notices, '{}'")],
    ids=["lost_connection", "malformed_notice"],
)
def test_notices_resume_after_a_listen_failure(database, project, owner, cause_failure):
    with open_socket(owner, project) as socket:
        cause_failure(database)
        wait_for_close_code(socket)

    with open_socket(owner, project) as socket:
        project.add_record(owner, build_asset())

        assert receive_notice(socket) == build_records_notice(project)

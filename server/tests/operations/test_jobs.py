import pytest

from quadrat.jobs import create_scheduler, delete_expired_rows, purge_deleted_projects
from tests.support.projects import build_assignment, create_project, upload_photo
from tests.support.users import request_code, verify_code
from tests.support.values import generate_email
from tests.support.writes import build_asset, build_photo, build_update


def create_photo_url(project):
    photo = project.add_record(project.owner, build_photo(build_asset()))
    upload_photo(project.owner, photo).raise_for_status()
    return project.owner.get_json(f"/photos/{photo['recordId']}/url")["url"]


def delete_project(database, project, age):
    project.owner.delete(project.path).raise_for_status()
    database.execute(
        "UPDATE project SET deleted_at = now() - %s::interval WHERE id = %s", [age, project.id]
    )


def run_purge(server):
    purge_deleted_projects(server.context.engine, server.media_store)


def count_project_rows(database, project):
    tables = database.execute(
        "SELECT table_name FROM information_schema.columns WHERE column_name = 'project_id'"
    )
    return sum(
        database.execute(f"SELECT FROM {name} WHERE project_id = %s", [project.id]).rowcount
        for (name,) in tables.fetchall()
    )


@pytest.mark.parametrize("table_name", ["sign_in_code", "rate_limit"])
def test_expired_rows_are_deleted(server, database, table_name):
    request_code(server, generate_email())
    database.execute(f"UPDATE {table_name} SET expires_at = now() - interval '1 minute'")

    delete_expired_rows(server.context.engine)

    assert database.execute(f"SELECT FROM {table_name}").rowcount == 0


def test_unexpired_code_is_retained(server):
    email = generate_email()
    code = request_code(server, email)

    delete_expired_rows(server.context.engine)

    assert verify_code(server, email, code).status_code == 200


@pytest.mark.parametrize(("age", "expected_count"), [("89 days", 1), ("91 days", 0)])
def test_session_is_deleted_90_days_after_its_last_use(server, database, user, age, expected_count):
    database.execute(
        "UPDATE device_session SET last_used_at = now() - %s::interval WHERE user_id = %s",
        [age, user.id],
    )

    delete_expired_rows(server.context.engine)

    cursor = database.execute("SELECT FROM device_session WHERE user_id = %s", [user.id])
    assert cursor.rowcount == expected_count


@pytest.mark.parametrize(("age", "is_purged"), [("29 days", False), ("31 days", True)])
def test_deleted_project_is_purged_after_30_days(server, database, project, asset, age, is_purged):
    contractor = project.add_member("editor", **build_assignment(asset))
    project.add_record(contractor, build_update(asset))
    delete_project(database, project, age)

    run_purge(server)

    assert (count_project_rows(database, project) == 0) == is_purged


def test_purge_deletes_only_the_photos_of_the_deleted_project(server, database, project, owner):
    urls = [create_photo_url(project), create_photo_url(create_project(owner))]
    delete_project(database, project, "31 days")

    run_purge(server)

    assert [server.http.get(url).status_code for url in urls] == [404, 200]


def test_purge_is_retried_after_a_media_store_failure(start_server, database, owner):
    server = start_server()
    project = create_project(owner.connect_to(server))
    url = create_photo_url(project)
    delete_project(database, project, "31 days")
    server.media_store.is_unavailable = True
    run_purge(server)

    server.media_store.is_unavailable = False
    run_purge(server)

    assert server.http.get(url).status_code == 404


def test_both_jobs_are_scheduled(server):
    jobs = create_scheduler(server.context.engine, server.media_store).get_jobs()

    assert {job.func for job in jobs} == {delete_expired_rows, purge_deleted_projects}

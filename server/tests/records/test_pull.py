from concurrent.futures import ThreadPoolExecutor

import pytest

from quadrat.records.schemas import ChangesResponse
from tests.support.projects import build_assignment
from tests.support.users import get_error
from tests.support.values import generate_base64
from tests.support.writes import build_asset, build_update

# The project record is the first change of every project.
FIRST_CURSOR = 1


def list_page_ids(page):
    return [record["id"] for record in page["records"]]


def pull_all_pages(project, user, limit):
    """Return the record ids of each page."""
    pages = [project.pull_page(user, since=FIRST_CURSOR, limit=limit)]
    while pages[-1]["hasMore"]:
        pages.append(project.pull_page(user, since=pages[-1]["cursor"], limit=limit))
    return [list_page_ids(page) for page in pages]


def push_assets(project, user, asset_count, **fields):
    assets = [build_asset(**fields) for _ in range(asset_count)]
    project.push_writes(user, *assets)
    return [asset["recordId"] for asset in assets]


def test_json_that_postgresql_builds_matches_the_response_schema(project, owner, asset):
    page = project.pull_page(owner)

    assert ChangesResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_first_page_has_the_cursor_of_the_last_page(project, owner, asset):
    first_page = project.pull_page(owner, limit=1)

    assert first_page["latestCursor"] == project.pull_page(owner)["cursor"]


def test_pull_from_the_latest_cursor_is_empty(project, owner, asset):
    cursor = project.pull_page(owner)["cursor"]

    page = project.pull_page(owner, since=cursor)

    assert (page["records"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_edited_record_is_returned_once_in_the_order_of_its_last_change(project, owner, asset):
    [other_id] = push_assets(project, owner, 1)
    project.add_record(owner, build_update(asset))

    page = project.pull_page(owner, since=FIRST_CURSOR)

    assert list_page_ids(page) == [other_id, asset["recordId"]]


def test_pages_are_limited_by_record_count(project, owner):
    ids = push_assets(project, owner, 5)

    assert pull_all_pages(project, owner, limit=2) == [ids[:2], ids[2:4], ids[4:]]


def test_pages_are_limited_by_1_kb_per_requested_record(project, owner):
    # 6 KB each, in base64.
    ids = push_assets(project, owner, 3, ciphertext=generate_base64(4608))

    assert pull_all_pages(project, owner, limit=10) == [ids[:2], ids[2:]]


def test_record_larger_than_a_page_is_returned_alone(project, owner):
    ids = push_assets(project, owner, 2, ciphertext=generate_base64(100_000))

    assert pull_all_pages(project, owner, limit=10)[:2] == [ids[:1], ids[1:]]


def test_pages_of_a_limited_member_skip_hidden_records(project, owner):
    assigned_ids = push_assets(project, owner, 9)[::3]
    contractor = project.add_member("viewer", assetScope="assigned", assetIds=assigned_ids)

    assert pull_all_pages(project, contractor, limit=2) == [assigned_ids[:2], assigned_ids[2:]]


def test_cursor_advances_past_hidden_records(project, owner, asset):
    contractor = project.add_member("viewer", **build_assignment())

    assert project.pull_page(contractor)["cursor"] == project.pull_page(owner)["cursor"]


def test_asset_that_a_limited_editor_creates_is_assigned_to_them(project):
    contractor = project.add_member("editor", **build_assignment())

    ids = push_assets(project, contractor, 1)

    assert pull_all_pages(project, contractor, limit=10) == [ids]


def test_pulls_during_concurrent_commits_return_each_record_once(project, owner, editor):
    pulled_ids, cursor, is_complete = [], FIRST_CURSOR, False

    with ThreadPoolExecutor(4) as executor:
        # Batches of different sizes would commit out of order without the project's lock.
        pushes = [executor.submit(push_assets, project, editor, size) for size in [100, 1, 1] * 8]
        while not is_complete:
            is_complete = all(push.done() for push in pushes)
            page = project.pull_page(owner, since=cursor)
            pulled_ids += list_page_ids(page)
            cursor = page["cursor"]

    pushed_ids = [record_id for push in pushes for record_id in push.result()]
    assert sorted(pulled_ids) == sorted(pushed_ids)


@pytest.mark.parametrize("query", ["since=-1", f"since={2**63}", "limit=0", "limit=5001"])
def test_out_of_range_parameter_is_rejected(project, owner, query):
    assert get_error(owner.get(f"{project.path}/changes?{query}")) == (422, "invalid_request")

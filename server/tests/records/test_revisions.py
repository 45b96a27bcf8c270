from tests.support.projects import create_project
from tests.support.users import get_error
from tests.support.writes import build_asset, build_update


def list_versions(project, write):
    revisions = project.get_revisions(project.owner, write).json()
    return [(row["record"]["ciphertext"], row["isSuperseded"]) for row in revisions]


def test_history_has_the_author_of_each_version_newest_first(project, owner, editor, asset):
    project.add_record(editor, build_update(asset))

    revisions = project.get_revisions(owner, asset).json()

    assert [row["record"]["updatedBy"] for row in revisions] == [editor.id, owner.id]


def test_history_marks_a_write_that_lost_a_conflict(project, owner, editor, asset):
    earlier, later = build_update(asset), build_update(asset)
    project.push_writes(owner, later)
    project.push_writes(editor, earlier)

    assert list_versions(project, asset) == [
        (later["ciphertext"], False),
        (earlier["ciphertext"], True),
        (asset["ciphertext"], False),
    ]


def test_history_has_a_version_that_its_own_batch_replaced(project, owner):
    asset = build_asset()
    edit = build_update(asset)

    project.push_writes(owner, asset, edit)

    assert list_versions(project, asset) == [
        (edit["ciphertext"], False),
        (asset["ciphertext"], False),
    ]


def test_history_is_limited_to_the_current_version_and_200_revisions(project, owner, asset):
    edits = [build_update(asset) for _ in range(205)]
    project.push_writes(owner, *edits)

    expected = [(edit["ciphertext"], False) for edit in reversed(edits[-201:])]
    assert list_versions(project, asset) == expected


def test_history_is_not_reachable_through_another_project(owner, asset):
    assert get_error(create_project(owner).get_revisions(owner, asset)) == (404, "not_found")

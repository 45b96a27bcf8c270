"""Random batches from members with random limits.

The route decides each write in Python, and the policies check it again. If the two ever disagree,
PostgreSQL aborts the whole batch.
"""

from hypothesis import given
from hypothesis import strategies as st

from tests.support.projects import build_assignment, create_project
from tests.support.users import create_user
from tests.support.values import generate_base64
from tests.support.writes import build_asset, build_photo, build_sample, build_update, build_write

CODE_HASHES = [generate_base64(), generate_base64()]
TEMPLATE_COUNT = 16
STORED_STATUSES = {"applied", "superseded", "duplicate_code"}

template_indexes = st.sampled_from(range(TEMPLATE_COUNT))
accesses = st.just({"role": "admin"}) | st.fixed_dictionaries(
    {
        "role": st.just("editor"),
        "assetScope": st.sampled_from(["assigned", "all"]),
        "sampleScope": st.sampled_from(["own", "all"]),
        "editScope": st.sampled_from(["own", "all"]),
    }
)
write_fields = st.fixed_dictionaries(
    {"op": st.sampled_from(["set", "update", "delete"])},
    optional={"updatedAt": st.sampled_from([0, 1, 2_000_000_000_000])},
)
# (template, field values, the field to copy from another template, that other template)
write_specs = st.tuples(
    template_indexes,
    write_fields,
    st.none()
    | st.sampled_from(["codeHash", "writeId", "collection", "recordId", "assetId", "sampleId"]),
    template_indexes,
)


def create_templates(project, member):
    """Return writes of stored and new records, and an assignment of some of their assets."""
    assigned, hidden = build_asset(codeHash=CODE_HASHES[0]), build_asset(codeHash=CODE_HASHES[1])
    own_asset, new_asset = build_asset(), build_asset(codeHash=CODE_HASHES[1])
    own_sample, other_sample = build_sample(assigned), build_sample(own_asset)
    new_sample = build_sample(new_asset)

    by_member = [own_asset, own_sample, build_photo(other_sample)]
    by_owner = [assigned, hidden, other_sample, build_write("shape"), build_write("sample_field")]
    project.push_writes(member, *by_member)
    project.push_writes(project.owner, *by_owner)

    new_photos = [build_photo(parent) for parent in (new_sample, own_sample, other_sample, hidden)]
    project_record = build_write("project", recordId=project.id)
    new_records = [new_asset, new_sample, build_sample(hidden), project_record, *new_photos]
    return [*by_member, *by_owner, *new_records], build_assignment(assigned, own_asset)


def build_batch(templates, specs):
    writes = []
    for template_index, fields, copied_field, source_index in specs:
        write = build_update(templates[template_index], **fields)
        if copied_field:
            write[copied_field] = templates[source_index][copied_field]
        writes.append(write)
    return writes


def list_stored_versions(database, project):
    query = "SELECT id::text, write_id::text FROM {} WHERE project_id = %(id)s"
    union = f"{query.format('record')} UNION ALL {query.format('record_revision')}"
    return sorted(database.execute(union, {"id": project.id}))


@given(access=accesses, specs=st.lists(write_specs, min_size=20, max_size=60))
def test_batch_never_fails_and_stores_exactly_the_accepted_writes(server, database, access, specs):
    project = create_project(create_user(server))
    member = project.add_unapproved_member("editor")
    templates, assignment = create_templates(project, member)
    project.change_access(member, **access, assetIds=assignment["assetIds"])
    writes = build_batch(templates, specs)
    previous_versions = list_stored_versions(database, project)

    statuses = project.push_writes(member, *writes)

    accepted_versions = [
        (write["recordId"], write["writeId"])
        for write, status in zip(writes, statuses, strict=True)
        if status in STORED_STATUSES
    ]
    expected_versions = sorted({*previous_versions, *accepted_versions})
    assert list_stored_versions(database, project) == expected_versions

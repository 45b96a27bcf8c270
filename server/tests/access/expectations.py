"""Who may do what. Written from the product's access rules; it imports nothing from the server."""

OWNER = {"owner"}
MANAGERS = OWNER | {"admin"}
# e_ is an Editor and v_ a Viewer, limited to assigned assets, own samples, own edits or all three.
MEMBERS = MANAGERS | {"editor", "e_assets", "e_samples", "e_edits", "e_all"}
MEMBERS |= {"viewer", "v_assets", "v_samples"}
OUTSIDERS = {"invited", "expired", "removed", "project_deleted", "non_member", "anonymous"}
CALLERS = sorted(MEMBERS | OUTSIDERS)
NOBODY = set()

# R: read the record, its history and its photo URL.  C: create another with the same parents.
# U: update it.  D: delete it.  F: upload its file.  Outsiders may do nothing.
#
# The caller created the own_* records, and the sample and photo of unassigned_asset.
# shared_asset is the caller's, and has a sample by another member.
RECORD_TABLE = """
record             owner admin editor e_assets e_samples e_edits e_all viewer v_assets v_samples
project            RU    RU    R      R        R         R       R     R      R        R
sample_field       RCU   RCU   R      R        R         R       R     R      R        R
own_shape          RCUD  RCUD  RCUD   RCUD     RCUD      RCUD    RCUD  R      R        R
other_shape        RCUD  RCUD  RCUD   RCUD     RCUD      RC      RC    R      R        R
own_asset          RCUD  RCUD  RCUD   RCUD     RCUD      RCUD    RCUD  R      R        R
shared_asset       RCUD  RCUD  RCUD   RCUD     RCUD      RCU     RCU   R      R        R
other_asset        RCUD  RCUD  RCUD   RCUD     RCUD      RC      RC    R      R        R
unassigned_asset   RCUD  RCUD  RCUD   C        RCUD      RC      C     R      -        R
own_sample         RCUD  RCUD  RCUD   RCUD     RCUD      RCUD    RCUD  R      R        R
other_sample       RCUD  RCUD  RCUD   RCUD     C         RC      C     R      R        -
unassigned_sample  RCUD  RCUD  RCUD   -        RCUD      RCUD    -     R      -        R
own_sample_photo   RCUDF RCUDF RCUDF  RCUDF    RCUDF     RCUDF   RCUDF R      R        R
other_asset_photo  RCUD  RCUD  RCUD   RCUD     RCUD      RC      RC    R      R        R
other_sample_photo RCUD  RCUD  RCUD   RCUD     -         RC      -     R      R        -
unassigned_photo   RCUDF RCUDF RCUDF  -        RCUDF     RCUDF   -     R      -        R
"""

PERMITTED_CALLERS_BY_OPERATION = {
    "list_members": MEMBERS,
    "read_changes": MEMBERS,
    "read_access_log": MANAGERS,
    "read_key_holders": MANAGERS,
    "update_key_state": MANAGERS,
    "grant_key": MANAGERS,
    "invite": MANAGERS,
    "resend_invite": MANAGERS,
    "revoke_invite": MANAGERS,
    "change_member": MANAGERS,
    "assign_asset": MANAGERS,
    "remove_member": MANAGERS,
    "make_self_admin": {"admin"},
    "leave": MEMBERS - OWNER,
    "demote_owner": NOBODY,
    "remove_owner": NOBODY,
    "transfer_ownership": OWNER,
    "delete_project": OWNER,
}


def parse_record_table() -> dict[str, dict[str, str]]:
    header, *rows = (line.split() for line in RECORD_TABLE.strip().splitlines())
    return {row[0]: dict(zip(header[1:], row[1:], strict=True)) for row in rows}


ACTIONS_BY_RECORD = parse_record_table()


def is_action_expected(caller_name: str, record_name: str, action_letter: str) -> bool:
    return caller_name in MEMBERS and action_letter in ACTIONS_BY_RECORD[record_name][caller_name]


def list_operation_cases(is_permitted: bool) -> list[tuple[str, str]]:
    return [
        (operation_name, caller_name)
        for operation_name, permitted_callers in PERMITTED_CALLERS_BY_OPERATION.items()
        for caller_name in CALLERS
        if (caller_name in permitted_callers) == is_permitted
    ]

"""Builders of the writes in a batch. Each write is later than all that were built before it."""

from itertools import count

from tests.support.values import generate_base64, generate_id

TIMESTAMPS_MS = count(1_700_000_000_000)


def build_write(collection: str, **fields) -> dict:
    record_id = fields.get("recordId") or generate_id()
    return {
        "writeId": generate_id(),
        "op": "set",
        "collection": collection,
        "recordId": record_id,
        "assetId": record_id if collection == "asset" else None,
        "sampleId": record_id if collection == "sample" else None,
        "updatedAt": next(TIMESTAMPS_MS),
        "keyVersion": 1,
        "codeHash": None,
        "ciphertext": generate_base64(),
        **fields,
    }


def build_asset(**fields) -> dict:
    return build_write("asset", **fields)


def build_sample(asset: dict, **fields) -> dict:
    return build_write("sample", assetId=asset["assetId"], **fields)


def build_photo(parent: dict) -> dict:
    return build_write("photo", assetId=parent["assetId"], sampleId=parent["sampleId"])


def build_update(write: dict, **fields) -> dict:
    return {
        **write,
        "writeId": generate_id(),
        "op": "update",
        "updatedAt": next(TIMESTAMPS_MS),
        "ciphertext": generate_base64(),
        **fields,
    }


def build_delete(write: dict) -> dict:
    return build_update(write, op="delete")


def build_sibling(write: dict) -> dict:
    """Return a new record with the collection and the parents of `write`."""
    parents = {
        key: write[key] for key in ("assetId", "sampleId") if write[key] != write["recordId"]
    }
    return build_write(write["collection"], **parents)

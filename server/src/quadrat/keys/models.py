from uuid import UUID

from sqlmodel import Field, SQLModel


class AccountKey(SQLModel, table=True):
    __tablename__ = "account_key"

    user_id: UUID = Field(primary_key=True)
    public_key: str = Field(primary_key=True)
    encrypted_private_key: str


class ProjectKeyState(SQLModel, table=True):
    __tablename__ = "project_key_state"

    project_id: UUID = Field(primary_key=True)
    key_version: int
    revision: int
    approved_keys: str


class KeyGrant(SQLModel, table=True):
    __tablename__ = "key_grant"

    project_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)
    public_key: str = Field(primary_key=True)
    key_version: int
    ciphertext: str

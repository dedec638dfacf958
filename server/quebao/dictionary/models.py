from sqlmodel import Field

from quebao.database import TableModel


class CharacterReading(TableModel, table=True):
    """A character's usual reading in 簡編本. Stored so that any later load derives speech_text."""

    __tablename__ = "character_reading"

    character: str = Field(primary_key=True, max_length=1)
    zhuyin: str = Field(max_length=8)
    # True for the most common of the characters that have `zhuyin` as their only reading.
    is_substitute: bool

"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "idiom",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("zhuyin", sqlmodel.sql.sqltypes.AutoString(length=160), nullable=False),
        sa.Column("pinyin", sqlmodel.sql.sqltypes.AutoString(length=224), nullable=False),
        sa.Column("alternate_readings", sa.JSON(), nullable=False),
        sa.Column("senses", sa.JSON(), nullable=False),
        sa.Column("definition", sa.Text(), nullable=True),
        sa.Column("origin_source", sa.Text(), nullable=True),
        sa.Column("origin_story", sa.Text(), nullable=True),
        sa.Column("common_error_note", sa.Text(), nullable=True),
        sa.Column("synonyms", sa.JSON(), nullable=False),
        sa.Column("antonyms", sa.JSON(), nullable=False),
        sa.Column("main_entry_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=True),
        sa.Column("other_main_entry_ids", sa.JSON(), nullable=False),
        sa.Column(
            "stated_polarity",
            sa.Enum(
                "positive", "negative", "neutral", name="polarity", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "dictionary",
            sa.Enum(
                "idioms", "concised", "quebao", name="dictionaryname", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "dictionary_version", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False
        ),
        sa.Column("meaning", sa.Text(), nullable=False),
        sa.Column("sense_index", sa.Integer(), nullable=True),
        sa.Column("meaning_by_lang", sa.JSON(), nullable=False),
        sa.Column("examples", sa.JSON(), nullable=False),
        sa.Column(
            "polarity",
            sa.Enum(
                "positive", "negative", "neutral", name="polarity", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("describes_events", sa.Boolean(), nullable=True),
        sa.Column("is_idiom", sa.Boolean(), nullable=True),
        sa.Column("speech_text", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=True),
        sa.Column("enriched_at", sa.BigInteger(), nullable=True),
        sa.Column("corrected_fields", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_idiom_main_entry_id"), "idiom", ["main_entry_id"], unique=False)
    op.create_table(
        "news_story",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "world",
                "society",
                "tech",
                "culture",
                "sports",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sensitive", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "live", "hidden", "corrected", name="storystatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("source_name", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column("source_author", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=True),
        sa.Column("source_url", sqlmodel.sql.sqltypes.AutoString(length=1000), nullable=False),
        sa.Column("source_text", sa.Text(), nullable=False),
        sa.Column("name_forms", sa.JSON(), nullable=False),
        sa.Column("positive_idiom_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("negative_idiom_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("headline_by_lang", sa.JSON(), nullable=False),
        sa.Column("summary_by_lang", sa.JSON(), nullable=False),
        sa.Column("positive_text_by_lang", sa.JSON(), nullable=False),
        sa.Column("negative_text_by_lang", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("corrected_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["negative_idiom_id"], ["idiom.id"], name=op.f("fk_news_story_negative_idiom_id")
        ),
        sa.ForeignKeyConstraint(
            ["positive_idiom_id"], ["idiom.id"], name=op.f("fk_news_story_positive_idiom_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_news_story_date"), "news_story", ["date"], unique=False)
    op.create_table(
        "report",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(length=36), nullable=False),
        sa.Column("story_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=True),
        sa.Column("idiom_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "wrong_idiom",
                "wrong_reading",
                "factual_error",
                "offensive",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(length=300), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("reviewed_at", sa.BigInteger(), nullable=True),
        sa.Column("mailed_at", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["idiom_id"], ["idiom.id"], name=op.f("fk_report_idiom_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["news_story.id"], name=op.f("fk_report_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_report_reviewed_at"), "report", ["reviewed_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_report_reviewed_at"), table_name="report")
    op.drop_table("report")
    op.drop_index(op.f("ix_news_story_date"), table_name="news_story")
    op.drop_table("news_story")
    op.drop_index(op.f("ix_idiom_main_entry_id"), table_name="idiom")
    op.drop_table("idiom")

"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import mysql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("google", "apple", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(length=255), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(length=20), nullable=False),
        sa.Column("generated_name", sqlmodel.sql.sqltypes.AutoString(length=20), nullable=False),
        sa.Column("sync_sequence", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("provider", "subject", name=op.f("uq_account_provider_subject")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("moderator_email", sqlmodel.sql.sqltypes.AutoString(length=254), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "hide",
                "hide_for_polarity",
                "restore",
                "set_sensitive",
                "correct",
                "dismiss_reports",
                "reset",
                "upload",
                "start_run",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "story",
                "idiom",
                "nickname",
                "dictionary",
                "pipeline",
                name="targettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=True),
        sa.Column("target_label", sqlmodel.sql.sqltypes.AutoString(length=255), nullable=False),
        sa.Column("changes", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_audit_entry_target_id"), "audit_entry", ["target_id"], unique=False)
    op.create_table(
        "character_reading",
        sa.Column("character", sqlmodel.sql.sqltypes.AutoString(length=1), nullable=False),
        sa.Column("zhuyin", sqlmodel.sql.sqltypes.AutoString(length=8), nullable=False),
        sa.Column("is_substitute", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("character"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "dictionary_upload",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(length=60), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("moderator_email", sqlmodel.sql.sqltypes.AutoString(length=254), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "loaded", "failed", name="uploadstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("summary", sa.JSON(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "feed_result",
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column("checked_at", sa.BigInteger(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("address"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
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
        "leaderboard_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("deletion_version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "model_usage",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("step", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("call_count", sa.Integer(), nullable=False),
        sa.Column("prompt_token_count", sa.Integer(), nullable=False),
        sa.Column("completion_token_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("date", "step"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "moderator",
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(length=254), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(length=255), nullable=False),
        sa.PrimaryKeyConstraint("email"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "pipeline_run",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.BigInteger(), nullable=False),
        sa.Column("finished_at", sa.BigInteger(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("prompt_token_count", sa.Integer(), nullable=False),
        sa.Column("completion_token_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_pipeline_run_started_at"), "pipeline_run", ["started_at"], unique=False
    )
    op.create_table(
        "account_session",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("user_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_account_session_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_account_session_user_id"), "account_session", ["user_id"], unique=False
    )
    op.create_table(
        "apple_grant",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("user_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=True),
        sa.Column("client_id", sqlmodel.sql.sqltypes.AutoString(length=255), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_apple_grant_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", "client_id", name=op.f("uq_apple_grant_user_id_client_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "daily_score",
        sa.Column("user_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("learned_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_daily_score_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_daily_score_date_version_learned_count"),
        "daily_score",
        ["date", "version", "learned_count"],
        unique=False,
    )
    op.create_table(
        "dictionary_upload_chunk",
        sa.Column("upload_id", sa.Integer(), nullable=False),
        sa.Column("byte_offset", sa.Integer(), nullable=False),
        sa.Column("content", mysql.MEDIUMBLOB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["dictionary_upload.id"],
            name=op.f("fk_dictionary_upload_chunk_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("upload_id", "byte_offset"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "enrichment_failure",
        sa.Column("idiom_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("failed_at", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["idiom_id"], ["idiom.id"], name=op.f("fk_enrichment_failure_idiom_id")
        ),
        sa.PrimaryKeyConstraint("idiom_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "favorite",
        sa.Column("user_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("clamped_digests", sa.JSON(), nullable=False),
        sa.Column("idiom_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("seen_note_stamps", sa.JSON(), nullable=False),
        sa.Column("overwritten", sa.JSON(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_favorite_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "idiom_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_favorite_user_id_sequence"), "favorite", ["user_id", "sequence"], unique=False
    )
    op.create_table(
        "moderator_session",
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(length=64), nullable=False),
        sa.Column("moderator_email", sqlmodel.sql.sqltypes.AutoString(length=254), nullable=False),
        sa.Column("expires_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_email"],
            ["moderator.email"],
            name=op.f("fk_moderator_session_moderator_email"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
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
        "run_item",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.Column("story_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=300), nullable=False),
        sa.Column("source_name", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=False),
        sa.Column("source_author", sqlmodel.sql.sqltypes.AutoString(length=100), nullable=True),
        sa.Column("source_url", sqlmodel.sql.sqltypes.AutoString(length=1000), nullable=False),
        sa.Column("source_text", sa.Text(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "pending",
                "published",
                "skipped",
                "failed",
                name="outcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason_code",
            sa.Enum(
                "stale",
                "empty",
                "invalid_link",
                "repeated_event",
                "target_reached",
                "not_a_story",
                "indecent",
                "no_idiom_fits",
                "rejected",
                "model_refused",
                "model_unavailable",
                "invalid_reply",
                "interrupted",
                name="reasoncode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("replies", sa.JSON(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"], ["pipeline_run.id"], name=op.f("fk_run_item_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_run_item_run_id"), "run_item", ["run_id"], unique=False)
    op.create_index(op.f("ix_run_item_story_id"), "run_item", ["story_id"], unique=False)
    op.create_table(
        "wrong_item",
        sa.Column("user_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.Column("clamped_digests", sa.JSON(), nullable=False),
        sa.Column("ref_id", sqlmodel.sql.sqltypes.AutoString(length=32), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("quiz", "crossword", name="wrongitemkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("miss_count", sa.Integer(), nullable=False),
        sa.Column("streak", sa.Integer(), nullable=False),
        sa.Column("last_seen", sa.BigInteger(), nullable=False),
        sa.Column("cleared", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["account.id"], name=op.f("fk_wrong_item_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "ref_id", "kind"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_wrong_item_user_id_sequence"), "wrong_item", ["user_id", "sequence"], unique=False
    )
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
    op.drop_index(op.f("ix_wrong_item_user_id_sequence"), table_name="wrong_item")
    op.drop_table("wrong_item")
    op.drop_index(op.f("ix_run_item_story_id"), table_name="run_item")
    op.drop_index(op.f("ix_run_item_run_id"), table_name="run_item")
    op.drop_table("run_item")
    op.drop_index(op.f("ix_news_story_date"), table_name="news_story")
    op.drop_table("news_story")
    op.drop_table("moderator_session")
    op.drop_index(op.f("ix_favorite_user_id_sequence"), table_name="favorite")
    op.drop_table("favorite")
    op.drop_table("enrichment_failure")
    op.drop_table("dictionary_upload_chunk")
    op.drop_index(op.f("ix_daily_score_date_version_learned_count"), table_name="daily_score")
    op.drop_table("daily_score")
    op.drop_table("apple_grant")
    op.drop_index(op.f("ix_account_session_user_id"), table_name="account_session")
    op.drop_table("account_session")
    op.drop_index(op.f("ix_pipeline_run_started_at"), table_name="pipeline_run")
    op.drop_table("pipeline_run")
    op.drop_table("moderator")
    op.drop_table("model_usage")
    op.drop_table("leaderboard_state")
    op.drop_index(op.f("ix_idiom_main_entry_id"), table_name="idiom")
    op.drop_table("idiom")
    op.drop_table("feed_result")
    op.drop_table("dictionary_upload")
    op.drop_table("character_reading")
    op.drop_index(op.f("ix_audit_entry_target_id"), table_name="audit_entry")
    op.drop_table("audit_entry")
    op.drop_table("account")

"""Imports every table, so that `metadata` describes the whole database."""

from sqlmodel import SQLModel

import quebao.accounts.models
import quebao.admin.models
import quebao.dictionary.models
import quebao.idioms.models
import quebao.leaderboard.models
import quebao.pipeline.models
import quebao.reports.models
import quebao.stories.models
import quebao.sync.models  # noqa: F401

metadata = SQLModel.metadata

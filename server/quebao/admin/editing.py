"""Edit forms as flat text fields, with detection of concurrent edits."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from http import HTTPStatus

BASELINE_PREFIX = "baseline."
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]+")

# A key is an attribute's name, then any list index and language: "examples.0.en".
FormValues = dict[str, str]


@dataclass(frozen=True)
class EditForm:
    values: FormValues
    # The stored values that the moderator started from. The form sends them back.
    baseline: FormValues
    errors: Mapping[str, list[str]] = field(default_factory=dict)
    # The stored values that changed after the form was opened.
    conflicts: FormValues = field(default_factory=dict)
    status: HTTPStatus = HTTPStatus.OK


class EditRejectedError(Exception):
    """Nothing was stored. `form` holds the submitted values and the reasons."""

    def __init__(self, form: EditForm) -> None:
        super().__init__(f"rejected fields: {sorted({*form.errors, *form.conflicts})}")
        status = HTTPStatus.CONFLICT if form.conflicts else HTTPStatus.UNPROCESSABLE_ENTITY
        self.form = replace(form, status=status)


def normalize_line(text: str) -> str:
    return unicodedata.normalize("NFC", CONTROL_CHARACTERS.sub(" ", text)).strip()


def open_form(stored_values: FormValues) -> EditForm:
    values = {name: normalize_line(value) for name, value in stored_values.items()}
    return EditForm(values=values, baseline=values)


def read_form(stored_values: FormValues, *, submission: Mapping[str, str]) -> EditForm:
    """Apply the edits in `submission` to `stored_values`, which the caller read under a lock.

    Raises `EditRejectedError` if the stored values differ from the submission's baseline. Its
    form combines both sets of edits on the new baseline, so that saving it again succeeds.
    """
    stored = open_form(stored_values).values
    values, conflicts = {}, {}
    for name, stored_value in stored.items():
        submitted_value = normalize_line(submission.get(name, ""))
        baseline_value = normalize_line(submission.get(BASELINE_PREFIX + name, ""))
        values[name] = stored_value if submitted_value == baseline_value else submitted_value
        if stored_value not in (baseline_value, submitted_value):
            conflicts[name] = stored_value
    form = EditForm(values=values, baseline=stored, conflicts=conflicts)
    if conflicts:
        raise EditRejectedError(form)
    return form

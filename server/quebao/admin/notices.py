"""The one-line results that the console shows after a redirect."""

from enum import Enum


class Notice(Enum):
    STORY_HIDDEN = "Story hidden. It leaves the app at its next refresh."
    STORY_RESTORED = "Story restored. It is back in the app."
    STORY_CORRECTED = "Correction published."
    HIDDEN_STORY_CORRECTED = "Correction saved. The story stays hidden until you restore it."
    MARKED_SENSITIVE = "Marked as sensitive. Students no longer see it."
    UNMARKED_SENSITIVE = "No longer marked as sensitive."
    REPORTS_DISMISSED = "Reports dismissed."
    IDIOM_CORRECTED = "Idiom corrected."
    NICKNAME_RESET = "Nickname reset to its generated one."
    UPLOAD_QUEUED = "File received. Its outcome appears under Uploads."
    RUN_QUEUED = "Run requested. It appears below when a worker starts it."
    LOGGED_OUT = "You are signed out."

    STORIES_HIDDEN_FOR_POLARITY = (
        "Idiom corrected. Cards that relied on its old polarity are now hidden: "
        "give each another idiom, then restore it."
    )
    NOTHING_CHANGED = "You changed nothing, so nothing was saved."
    STALE_STORY = "Not done: another moderator just changed this story. Check it, then try again."
    STALE_NICKNAME = "Not done: that nickname has just changed. Check it, then try again."
    UPLOAD_EMPTY = "Choose a file that is not empty."
    RESTORE_REFUSED = "Not restored: correct the marked fields first."

    @property
    def is_warning(self) -> bool:
        return self in WARNING_NOTICES


WARNING_NOTICES = {
    Notice.STORIES_HIDDEN_FOR_POLARITY,
    Notice.NOTHING_CHANGED,
    Notice.STALE_STORY,
    Notice.STALE_NICKNAME,
    Notice.UPLOAD_EMPTY,
    Notice.RESTORE_REFUSED,
}

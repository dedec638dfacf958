from fastapi import Response

CONSOLE_PATH = "/admin"
SESSION_COOKIE = "console_session"
NOTICE_COOKIE = "console_notice"


def set_cookie(response: Response, name: str, value: str, *, max_age_seconds: int) -> None:
    # With "strict", a link in a moderator's mail would arrive without the session.
    response.set_cookie(
        name,
        value,
        max_age=max_age_seconds,
        path=CONSOLE_PATH,
        secure=True,
        httponly=True,
        samesite="lax",
    )


def delete_cookie(response: Response, name: str) -> None:
    set_cookie(response, name, "", max_age_seconds=0)

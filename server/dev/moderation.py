from quebao.resources import Resources

MODERATOR_EMAIL = "moderator@example.com"
MODERATOR_PASSWORD = "magpie-and-crow"


def seed_moderation(resources: Resources) -> None:
    pass

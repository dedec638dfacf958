from quebao.resources import Resources


def seed_content(resources: Resources) -> None:
    pass

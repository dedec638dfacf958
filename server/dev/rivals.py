from quebao.resources import Resources


def seed_rivals(resources: Resources) -> None:
    pass

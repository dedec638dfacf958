def build_favorite(**overrides):
    values = {
        "idiomId": "未雨綢繆",
        "note": "",
        "createdAt": 500,
        "updatedAt": 1000,
        "deleted": False,
        "seenNoteStamps": [],
    }
    return values | overrides


def build_wrong_item(**overrides):
    values = {
        "kind": "quiz",
        "refId": "未雨綢繆",
        "missCount": 1,
        "streak": 0,
        "lastSeen": 500,
        "cleared": False,
        "updatedAt": 1000,
    }
    return values | overrides


def build_favorites(count, **overrides):
    return [build_favorite(idiomId=f"成語{index}", **overrides) for index in range(count)]


def build_wrong_items(count):
    return [build_wrong_item(refId=f"成語{index}") for index in range(count)]

from quebao.settings import SERVER_DIRECTORY, Settings


def test_deployment_page_describes_every_setting():
    page = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text(encoding="utf-8")

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in page] == []

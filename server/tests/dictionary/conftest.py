import pytest
from fontTools.ttLib import TTFont

from quebao.dictionary.loader import begin_load_session, load_dictionary
from quebao.idioms.models import Idiom
from quebao.settings import SERVER_DIRECTORY
from tests.dictionary.workbooks import CONCISED_FILE_NAME, IDIOMS_FILE_NAME, write_workbook


@pytest.fixture
def load_file(resources):
    def load(path, **options):
        with begin_load_session(resources) as session:
            return load_dictionary(session, path=path, **options)

    return load


@pytest.fixture
def load_rows(load_file, tmp_path):
    def load(*rows, file_name=None):
        default_name = CONCISED_FILE_NAME if "字詞名" in rows[0] else IDIOMS_FILE_NAME
        return load_file(write_workbook(tmp_path / (file_name or default_name), rows))

    return load


@pytest.fixture
def get_idiom(resources):
    def get(idiom_id="未雨綢繆"):
        with resources.begin_session() as session:
            return session.get(Idiom, idiom_id)

    return get


@pytest.fixture(scope="session")
def bundled_font():
    return TTFont(SERVER_DIRECTORY.parent / "assets" / "fonts" / "QuebaoKai.ttf")

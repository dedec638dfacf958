"""Reads a workbook into rows of text, and identifies its dictionary, version and columns."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from python_calamine import CalamineError, CalamineWorkbook

from quebao.dictionary.archive import read_workbook_file
from quebao.dictionary.errors import DictionaryFormatError
from quebao.idioms.models import DictionaryName

Row = dict[str, str]

# The capacity of a MySQL TEXT column, at 4 bytes a character.
MAX_CELL_LENGTH = 16_383
VERSION_PATTERN = re.compile(r"\d{4}_\d{8}")
# Maps each key of a row to its header in the current release, then in earlier ones.
# Every column is required, because a load without one would erase the stored values.
HEADERS_BY_DICTIONARY: dict[DictionaryName, dict[str, tuple[str, ...]]] = {
    DictionaryName.IDIOMS: {
        "headword": ("成語",),
        "zhuyin": ("注音",),
        "pinyin": ("漢語拼音",),
        "definition": ("釋義",),
        "meaning": ("用法說明-語義說明", "用法-語意說明"),
        "usage": ("用法說明-使用類別", "用法-使用類別"),
        "examples": ("用法說明-例句", "用法-例句"),
        "origin_source": ("典源文獻名稱", "典源出處名稱"),
        "origin_story": ("典故說明",),
        "common_error_note": ("辨識-形音辨誤", "形音辨誤"),
        "synonyms": ("近義成語", "近義-同"),
        "antonyms": ("反義成語", "近義-反"),
    },
    DictionaryName.CONCISED: {
        "headword": ("字詞名",),
        "zhuyin": ("注音一式",),
        "pinyin": ("漢語拼音",),
        "definition": ("釋義",),
        "alternate_kind": ("變體類型",),
        "alternate_zhuyin": ("變體注音",),
        "alternate_pinyin": ("變體漢語拼音",),
        "synonyms": ("相似詞",),
        "antonyms": ("相反詞",),
    },
}


@dataclass(frozen=True)
class Workbook:
    dictionary: DictionaryName
    # Empty when neither a file name nor the sheet's name states it.
    version: str
    rows: list[Row]


def read_workbook(path: Path) -> Workbook:
    workbook_name, content = read_workbook_file(path)
    try:
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        for sheet_name in workbook.sheet_names:
            cell_rows = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False).to_python()
            if header := _find_header(cell_rows):
                dictionary, header_index = header
                version = VERSION_PATTERN.search(f"{workbook_name} {path.name} {sheet_name}")
                rows = _read_rows(path, dictionary, cell_rows[header_index:])
                return Workbook(dictionary, version[0] if version else "", rows)
    except CalamineError as error:
        raise DictionaryFormatError(
            f"{path.name}: not a readable zip, xlsx or xls file ({error})"
        ) from error
    raise DictionaryFormatError(
        f"{path.name}: required column 成語 (成語典) or 字詞名 (簡編本) is missing"
    )


def _read_cell(cell: object) -> str:
    # NFC maps the workbooks' compatibility ideographs to the characters that keyboards type.
    return unicodedata.normalize("NFC", str(cell)).strip()


def _read_headers(cells: Sequence[object]) -> list[str]:
    # The header 變體類型 is followed by a legend of its values.
    return [re.split(r"\s", _read_cell(cell))[0] for cell in cells]


def _find_header(cell_rows: Sequence[Sequence[object]]) -> tuple[DictionaryName, int] | None:
    for row_index, cells in enumerate(cell_rows):
        headers = [header for header in _read_headers(cells) if header]
        for dictionary, headers_by_key in HEADERS_BY_DICTIONARY.items():
            if len(headers) > 1 and headers_by_key["headword"][0] in headers:
                return dictionary, row_index
    return None


def _find_column(path: Path, headers: list[str], accepted_headers: tuple[str, ...]) -> int:
    indexes = [index for index, header in enumerate(headers) if header in accepted_headers]
    if len(indexes) != 1:
        problem = f"appears {len(indexes)} times" if indexes else "is missing"
        raise DictionaryFormatError(f"{path.name}: required column {accepted_headers[0]} {problem}")
    return indexes[0]


def _read_rows(
    path: Path, dictionary: DictionaryName, cell_rows: Sequence[Sequence[object]]
) -> list[Row]:
    headers = _read_headers(cell_rows[0])
    column_indexes = {
        key: _find_column(path, headers, accepted_headers)
        for key, accepted_headers in HEADERS_BY_DICTIONARY[dictionary].items()
    }
    rows = []
    for cells in cell_rows[1:]:
        row = {key: _read_cell(cells[index]) for key, index in column_indexes.items()}
        if max(map(len, row.values())) > MAX_CELL_LENGTH:
            raise DictionaryFormatError(
                f"{path.name}: a cell of entry {row['headword'][:32]!r} exceeds the limit of "
                f"{MAX_CELL_LENGTH:,} characters"
            )
        if any(row.values()):
            rows.append(row)
    return rows

"""Small workbooks in the ministry's layouts. The sentences are written for this project."""

from openpyxl import Workbook

IDIOMS_FILE_NAME = "dict_idioms_2020_20260101.xlsx"
CONCISED_FILE_NAME = "dict_concised_2014_20260202.xlsx"
IDIOMS_HEADERS = {
    "number": "編號",
    "headword": "成語",
    "zhuyin": "注音",
    "pinyin": "漢語拼音",
    "definition": "釋義",
    "origin_source": "典源文獻名稱",
    "origin_story": "典故說明",
    "meaning": "用法說明-語義說明",
    "usage": "用法說明-使用類別",
    "examples": "用法說明-例句",
    "common_error_note": "辨識-形音辨誤",
    "synonyms": "近義成語",
    "antonyms": "反義成語",
}
CONCISED_HEADERS = {
    "headword": "字詞名",
    "zhuyin": "注音一式",
    "alternate_kind": "變體類型 1:變 2:又音 3:語音 4:讀音",
    "alternate_zhuyin": "變體注音",
    "pinyin": "漢語拼音",
    "alternate_pinyin": "變體漢語拼音",
    "synonyms": "相似詞",
    "antonyms": "相反詞",
    "definition": "釋義",
}
READINGS = {
    "未雨綢繆": ("ㄨㄟˋ ㄩˇ ㄔㄡˊ ㄇㄡˊ", "wèi yǔ chóu móu"),
    "綢繆未雨": ("ㄔㄡˊ ㄇㄡˊ ㄨㄟˋ ㄩˇ", "chóu móu wèi yǔ"),
    "杯水車薪": ("ㄅㄟ ㄕㄨㄟˇ ㄐㄩ ㄒㄧㄣ", "bēi shuǐ jū xīn"),
    "力挽狂瀾": ("ㄌㄧˋ ㄨㄢˇ ㄎㄨㄤˊ ㄌㄢˊ", "lì wǎn kuáng lán"),
    "一毛不拔": ("ㄧ ㄇㄠˊ ㄅㄨˋ ㄅㄚˊ", "yī máo bù bá"),
    "東道主": ("ㄉㄨㄥ ㄉㄠˋ ㄓㄨˇ", "dōng dào zhǔ"),
    "東道主人": ("ㄉㄨㄥ ㄉㄠˋ ㄓㄨˇ ㄖㄣˊ", "dōng dào zhǔ rén"),
}
MEANING = "趁麻煩還沒來，先把準備做好。"


def _build_row(headers, headword, values):
    zhuyin, pinyin = READINGS.get(headword, ("", ""))
    cells = {"headword": headword, "zhuyin": zhuyin.replace(" ", "\u3000"), "pinyin": pinyin}
    return dict.fromkeys(headers.values(), "") | {
        headers[key]: value for key, value in (cells | values).items()
    }


def build_main_row(headword="未雨綢繆", **values):
    return _build_row(IDIOMS_HEADERS, headword, {"meaning": MEANING} | values)


def build_variant_row(headword="綢繆未雨", definition="猶「未雨綢繆」。見「未雨綢繆」條。"):
    return _build_row(IDIOMS_HEADERS, headword, {"definition": definition})


def build_concised_row(headword="力挽狂瀾", **values):
    return _build_row(CONCISED_HEADERS, headword, {"definition": "把敗局救回來。"} | values)


def write_workbook(path, rows, *, leading_rows=()):
    workbook = Workbook()
    for cells in [*leading_rows, list(rows[0]), *(list(row.values()) for row in rows)]:
        workbook.active.append(cells)
    workbook.save(path)
    return path

from quebao.dictionary.concised_parser import parse_concised_rows
from quebao.dictionary.entries import ParsedEntries
from quebao.dictionary.idioms_parser import parse_idioms_rows
from quebao.dictionary.workbook import Workbook
from quebao.idioms.models import DictionaryName


def parse_workbook(workbook: Workbook) -> ParsedEntries:
    if workbook.dictionary is DictionaryName.IDIOMS:
        return parse_idioms_rows(workbook.rows)
    return parse_concised_rows(workbook.rows)

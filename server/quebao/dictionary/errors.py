from quebao.errors import DomainError


class DictionaryFormatError(DomainError):
    """A file is not a workbook of a supported dictionary. The message is one line."""

    code = "invalid_dictionary"

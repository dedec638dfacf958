from quebao.clock import get_epoch_ms, get_taipei_date
from quebao.idioms.models import DictionaryName, Idiom, Polarity
from quebao.pipeline.validation import StoryDraft
from quebao.stories.ids import build_story_id
from quebao.stories.models import Category, NewsStory


def build_idiom(text="未雨綢繆", **overrides):
    meaning = overrides.get("meaning", "事情發生以前，先做好準備。")
    values = {
        "id": text,
        "text": text,
        "zhuyin": "ㄨㄟˋ ㄩˇ ㄔㄡˊ ㄇㄡˊ",
        "pinyin": "wèi yǔ chóu móu",
        "senses": [{"meaning": meaning, "usage": None, "examples": []}],
        "meaning": meaning,
        "meaning_by_lang": {
            "en": "To get ready before trouble comes.",
            "ko": "일이 생기기 전에 미리 대비하다.",
            "ja": "事が起こる前に備えておく。",
        },
        "polarity": Polarity.POSITIVE,
        "describes_events": True,
        "is_idiom": True,
        "dictionary": DictionaryName.IDIOMS,
        "dictionary_version": "2020_20260929",
    }
    return Idiom(**values | overrides)


def build_idiom_pair():
    """Return the two idioms that `build_draft` and `build_story` use."""
    negative_idiom = build_idiom(
        "杯水車薪",
        zhuyin="ㄅㄟ ㄕㄨㄟˇ ㄐㄩ ㄒㄧㄣ",
        pinyin="bēi shuǐ jū xīn",
        meaning="力量太小，解決不了問題。",
        meaning_by_lang={"en": "Far too little.", "ko": "턱없이 부족하다.", "ja": "焼け石に水。"},
        polarity=Polarity.NEGATIVE,
    )
    return build_idiom(), negative_idiom


def build_draft(**overrides):
    values = {
        "positive_idiom_id": "未雨綢繆",
        "negative_idiom_id": "杯水車薪",
        "headline_by_lang": {
            "zh-Hant": "颱風季前，市府增設十二座抽水站",
            "en": "City adds twelve pumping stations",
            "ko": "태풍철 앞두고 배수 펌프장 증설",
            "ja": "台風を前にポンプ場を増設",
        },
        "summary_by_lang": {
            "zh-Hant": "抽水站將在五月前完工，部分老舊下水道仍待更新。",
            "en": "The stations open by May. Some old sewers still await repair.",
            "ko": "펌프장은 5월까지 완공되며 낡은 하수도는 아직 그대로다.",
            "ja": "ポンプ場は5月までに完成するが、古い下水道は残る。",
        },
        "positive_text_by_lang": {
            "zh-Hant": "市府未雨綢繆，趕在颱風來臨前補強排水。",
            "en": "The city is getting ready before the storms arrive.",
            "ko": "시는 태풍이 오기 전에 미리 대비했다.",
            "ja": "市は台風が来る前に備えを固めた。",
        },
        "negative_text_by_lang": {
            "zh-Hant": "管線沒換，多幾座抽水站恐怕只是杯水車薪。",
            "en": "With the old pipes in place, more pumps may be far too little.",
            "ko": "낡은 관이 그대로라면 턱없이 부족할 수 있다.",
            "ja": "古い管のままでは焼け石に水かもしれない。",
        },
    }
    return StoryDraft(**values | overrides)


def build_story(source_url="https://example.com/news/pumping-stations", **overrides):
    values = build_draft().model_dump() | {
        "id": build_story_id(source_url),
        "date": get_taipei_date(),
        "category": Category.SOCIETY,
        "sensitive": False,
        "source_name": "範例日報",
        "source_url": source_url,
        "source_text": "市府宣布增設十二座抽水站，五月前完工；部分老舊下水道尚未編列更新預算。",
        "created_at": get_epoch_ms(),
    }
    return NewsStory(**values | overrides)

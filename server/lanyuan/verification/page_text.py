"""The text of the verification page in each language."""

from dataclasses import dataclass
from typing import Literal

Language = Literal["en", "zh"]
PageState = Literal[
    "ready", "genuine", "repeat", "notFound", "revoked", "limited", "failed", "malformed"
]


@dataclass(frozen=True, kw_only=True)
class PageText:
    locale: str
    other_language: Language
    other_language_name: str
    date_format: str
    brand: str
    title: str
    check: str
    counting_note: str
    patented: str
    code: str
    batch: str
    nursery: str
    produced: str
    first_checked: str
    times_checked: str
    headings: dict[PageState, str]
    explanations: dict[PageState, str]


PAGE_TEXT: dict[Language, PageText] = {
    "en": PageText(
        locale="en",
        other_language="zh",
        other_language_name="中文",
        date_format="{0.day} {0:%b} {0.year}",
        brand="Lanyuan",
        title="Verify a plant · Lanyuan",
        check="Check this code",
        counting_note="Each check is counted. Opening this page is not.",
        patented="Patented",
        code="Code",
        batch="Batch",
        nursery="Nursery",
        produced="Produced",
        first_checked="First checked",
        times_checked="Times checked",
        headings={
            "ready": "Is your orchid genuine?",
            "genuine": "Genuine plant",
            "repeat": "Checked before",
            "notFound": "Code not found",
            "revoked": "Code withdrawn",
            "limited": "Too many attempts",
            "failed": "The check did not finish",
            "malformed": "This is not a cup code",
        },
        explanations={
            "ready": "Compare the code below with the one on the pot cup, then check it to see "
            "where and when your plant was grown.",
            "genuine": "You are the first to check this code.",
            "repeat": "This code has been checked {query_count} times, first on "
            "{first_queried_on}. If that was not you, the cup may be a copy.",
            "notFound": "Lanyuan has not issued this code. Ask the seller where the plant is from.",
            "revoked": "Lanyuan has withdrawn this code, so it no longer proves that a plant is "
            "genuine. Ask the seller where the plant is from.",
            "limited": "Too many unknown codes were checked from your network. "
            "Try again in a minute.",
            "failed": "This says nothing about the plant. Trying again will not count twice.",
            "malformed": "A cup code has 12 to 20 letters and digits. Scan the cup again.",
        },
    ),
    "zh": PageText(
        locale="zh-CN",
        other_language="en",
        other_language_name="English",
        date_format="{0.year}年{0.month}月{0.day}日",
        brand="兰源",
        title="正品验证 · 兰源",
        check="立即验证",
        counting_note="每次验证都会计入查询次数，打开本页不计。",
        patented="专利品种",
        code="防伪码",
        batch="批次",
        nursery="生产苗圃",
        produced="生产日期",
        first_checked="首次查询",
        times_checked="查询次数",
        headings={
            "ready": "这株蝴蝶兰是正品吗？",
            "genuine": "正品种苗",
            "repeat": "此码已被查询过",
            "notFound": "未查到此码",
            "revoked": "此码已作废",
            "limited": "查询过于频繁",
            "failed": "验证未完成",
            "malformed": "这不是防伪码",
        },
        explanations={
            "ready": "请核对下方防伪码与杯身是否一致，验证后可查看生产苗圃和日期。",
            "genuine": "您是第一位查询此码的人。",
            "repeat": "此码已被查询 {query_count} 次，首次查询于 {first_queried_on}。"
            "如非您本人查询，请谨防假冒。",
            "notFound": "兰源没有发放过这个防伪码，请向卖家核实种苗来源。",
            "revoked": "兰源已作废此码，它不能再作为正品凭证。请向卖家核实种苗来源。",
            "limited": "您所在的网络查询了过多无效的防伪码，请一分钟后再试。",
            "failed": "暂时无法判断真伪，请重试。重试不会重复计数。",
            "malformed": "防伪码由 12 至 20 位字母和数字组成，请重新扫描杯身。",
        },
    ),
}

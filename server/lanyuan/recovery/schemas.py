import re
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator

from lanyuan.core.error_codes import FieldCode
from lanyuan.core.fields import Phone, build_field_error, limit_text, normalize_text
from lanyuan.core.schemas import Schema
from lanyuan.users.schemas import NewPassword, Password

CODE_LENGTH = 6


def parse_sms_code(text: str) -> str:
    code = "".join(normalize_text(text).split())
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", code):
        raise build_field_error(FieldCode.INVALID_CODE, f"Expected {CODE_LENGTH} digits")
    return code


SmsCode = Annotated[str, limit_text(32), AfterValidator(parse_sms_code)]


class ResetCodeCreate(Schema):
    phone: Phone


class ResetCodeRead(Schema):
    resend_at: datetime


class PhoneProof(Schema):
    phone: Phone
    code: SmsCode


class PasswordReset(PhoneProof):
    new_password: NewPassword


class RecoveredAccountRead(Schema):
    account: str


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword

from dirhami.auth.codes import CODE_LIFETIME_MINUTES
from dirhami.auth.schemas import Language
from dirhami.mail import Mail, MailSender, send_mail

SUBJECTS: dict[Language, str] = {
    "en": "Your Dirhami sign-in code",
    "ar": "رمز تسجيل الدخول إلى درهمي",
}
TEXTS: dict[Language, str] = {
    "en": (
        "Your Dirhami sign-in code is:\n\n{code}\n\n"
        "It works once and expires in {minutes} minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can ignore this email.\n"
    ),
    "ar": (
        "رمز تسجيل الدخول إلى درهمي هو:\n\n{code}\n\n"
        "يُستخدم الرمز مرة واحدة وتنتهي صلاحيته خلال {minutes} دقائق. لا تشاركه مع أي شخص.\n"
        "إذا لم تطلب هذا الرمز، يمكنك تجاهل هذه الرسالة.\n"
    ),
}


async def send_code_email(sender: MailSender, email: str, code: str, language: Language) -> None:
    text = TEXTS[language].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    await send_mail(sender, Mail(to=email, subject=SUBJECTS[language], text=text))

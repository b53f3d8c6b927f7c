"""What the hub tells an account's owner about sign-ins."""

from reachdeck_hub.auth.credentials import CODE_LIFETIME, create_code, find_user
from reachdeck_hub.auth.models import User
from reachdeck_hub.auth.schemas import SignInNotice
from reachdeck_hub.database import get_current_time
from reachdeck_hub.hub import Hub


async def send_code(hub: Hub, email: str) -> None:
    """Sends nothing to an address without an account."""
    if user := await find_user(hub, email):
        code = await create_code(hub, user)
        await hub.mailer.send_message(
            email,
            "Your Reachdeck code",
            f"Your Reachdeck code is {code}\n\n"
            f"It works once, for {CODE_LIFETIME.seconds // 60} minutes. Never share it.\n"
            "If you did not ask for it, you can ignore this email.\n",
        )


async def announce_sign_in(hub: Hub, user: User, device_name: str | None) -> SignInNotice:
    notice = SignInNotice(device_name=device_name, at=get_current_time())
    await hub.relay.emit_to_account(user.id, "account:signIn", notice)
    return notice


async def send_sign_in_email(
    hub: Hub, user: User, notice: SignInNotice, client_address: str
) -> None:
    await hub.mailer.send_message(
        user.email,
        "New sign-in to Reachdeck",
        "A device signed in to your Reachdeck account.\n\n"
        f"Device: {notice.device_name or 'not named'}\n"
        f"Network address: {client_address}\n"
        f"Time: {notice.at:%d %b %Y, %H:%M} UTC\n\n"
        "If this was not you, change your password in Settings.\n"
        "That signs out every other device.\n",
    )

from reachdeck_hub.errors import ConflictError, ForbiddenError, UnauthorizedError


class WrongCredentialsError(UnauthorizedError):
    code = "wrong_credentials"
    message = "Wrong credentials"


class EmailTakenError(ConflictError):
    code = "email_taken"
    message = "An account with this email already exists"


class SignupClosedError(ForbiddenError):
    code = "signup_closed"
    message = "This hub does not accept new accounts"


class PasswordChoiceRequiredError(ConflictError):
    code = "password_choice_required"
    message = "Enter the account's password, or go on without it"

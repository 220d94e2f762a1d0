mod login;
mod password_reset;
mod sessions;
mod signup;

mod checkout;
mod lists;
mod mail;
mod refusals;
mod status;

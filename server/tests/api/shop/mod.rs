mod catalog;
mod seller;

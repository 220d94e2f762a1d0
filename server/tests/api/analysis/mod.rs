mod job;
mod request;

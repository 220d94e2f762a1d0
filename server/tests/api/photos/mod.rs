mod positions;
mod renditions;
mod transport;
mod upload;

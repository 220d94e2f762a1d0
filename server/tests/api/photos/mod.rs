mod positions;
mod renditions;
mod upload;

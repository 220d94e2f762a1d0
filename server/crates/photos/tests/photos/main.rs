mod color;
mod fixtures;
mod metadata;
mod orientation;
mod pixel_formats;
mod rejection;
mod renditions;

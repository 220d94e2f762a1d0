use image::RgbImage;

/// Averages each 2x2 block. An odd last row or column is dropped.
pub fn halve_image(image: &RgbImage) -> RgbImage {
    let mut halved = RgbImage::new(image.width() / 2, image.height() / 2);
    let source_stride = 3 * image.width() as usize;
    let target_stride = 3 * halved.width() as usize;
    let row_pairs = image.chunks_exact(2 * source_stride);
    for (target_row, row_pair) in halved.chunks_exact_mut(target_stride).zip(row_pairs) {
        let (upper_row, lower_row) = row_pair.split_at(source_stride);
        let blocks = upper_row
            .as_chunks::<6>()
            .0
            .iter()
            .zip(lower_row.as_chunks::<6>().0);
        for (pixel, (upper, lower)) in target_row.as_chunks_mut::<3>().0.iter_mut().zip(blocks) {
            for channel in 0..3 {
                let block = [
                    upper[channel],
                    upper[channel + 3],
                    lower[channel],
                    lower[channel + 3],
                ];
                pixel[channel] = ((block.map(u16::from).iter().sum::<u16>() + 2) / 4) as u8;
            }
        }
    }
    halved
}

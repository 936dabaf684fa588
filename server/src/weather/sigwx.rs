//! The low-level significant weather chart, which comes without metadata.

use chrono::{DateTime, DurationRound, TimeDelta, Utc};

/// Charts are valid at 00, 06, 12 and 18 UTC.
const CHART_INTERVAL: TimeDelta = TimeDelta::hours(6);
/// A chart is published this long before its valid time.
const PUBLICATION_LEAD: TimeDelta = TimeDelta::hours(4);
/// An image that changes this shortly before a publication time is the new chart, published early.
const EARLY_PUBLICATION_MARGIN: TimeDelta = TimeDelta::minutes(30);

/// Returns the valid time of a chart first seen at `now`. `is_change_observed` says that the
/// image is known to have changed just now.
pub fn derive_valid_time(now: DateTime<Utc>, is_change_observed: bool) -> DateTime<Utc> {
    let margin = if is_change_observed {
        EARLY_PUBLICATION_MARGIN
    } else {
        TimeDelta::zero()
    };
    (now + PUBLICATION_LEAD + margin)
        .duration_trunc(CHART_INTERVAL)
        .expect("the current time is in range")
}

/// Returns the file extension of `image`, or `None` if it is truncated or not an image.
pub fn detect_image_extension(image: &[u8]) -> Option<&'static str> {
    match image {
        [
            0x89,
            b'P',
            b'N',
            b'G',
            ..,
            b'I',
            b'E',
            b'N',
            b'D',
            _,
            _,
            _,
            _,
        ] => Some("png"),
        [b'G', b'I', b'F', b'8', .., 0x00, b';'] => Some("gif"),
        [0xFF, 0xD8, 0xFF, .., 0xFF, 0xD9] => Some("jpg"),
        [
            b'R',
            b'I',
            b'F',
            b'F',
            _,
            _,
            _,
            _,
            b'W',
            b'E',
            b'B',
            b'P',
            ..,
        ] => {
            let declared_size = u32::from_le_bytes(*image[4..].first_chunk()?);
            (declared_size as usize == image.len() - 8).then_some("webp")
        }
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_valid_time(time: &str, is_change_observed: bool) -> String {
        let now = format!("2027-01-11T{time}:00Z").parse().unwrap();
        derive_valid_time(now, is_change_observed)
            .format("%d %H:%M")
            .to_string()
    }

    #[test]
    fn follows_publication_schedule() {
        for (time, expected) in [
            ("01:59", "11 00:00"),
            ("02:00", "11 06:00"),
            ("13:00", "11 12:00"),
            ("20:05", "12 00:00"),
        ] {
            assert_eq!(format_valid_time(time, false), expected, "{time}");
        }
    }

    #[test]
    fn accepts_early_publication_only_for_observed_change() {
        assert_eq!(format_valid_time("07:45", true), "11 12:00");
        assert_eq!(format_valid_time("07:45", false), "11 06:00");
    }

    #[test]
    fn detects_complete_images_only() {
        for (image, extension) in [
            (&b"\x89PNG\r\n\x1a\n....IEND\xaeB`\x82"[..], "png"),
            (b"GIF89a....\x00;", "gif"),
            (b"\xff\xd8\xff....\xff\xd9", "jpg"),
            (b"RIFF\x08\x00\x00\x00WEBP....", "webp"),
        ] {
            assert_eq!(detect_image_extension(image), Some(extension));
            assert_eq!(
                detect_image_extension(&image[..image.len() - 1]),
                None,
                "truncated {extension}"
            );
        }
    }
}

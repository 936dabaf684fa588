//! Reduction of an elevation grid to the tile format of the API.

/// 15 arc seconds per cell.
pub const CELLS_PER_DEGREE: usize = 240;
pub const VOID: i16 = i16::MIN;
/// 10 ft.
const ELEVATION_STEP_MM: u32 = 3048;

/// Elevations in metres over one degree square, rows north to south. The outer samples lie on the
/// square's edges.
pub struct ElevationGrid {
    pub side_length: usize,
    pub samples: Vec<i16>,
}

/// Returns the maximum of each cell, including the samples on its border. Depths become 0, and a
/// cell is void only if all its samples are.
pub fn reduce_by_maximum(grid: &ElevationGrid) -> Vec<i16> {
    let rows: Vec<Vec<i16>> = grid
        .samples
        .chunks_exact(grid.side_length)
        .map(|row| {
            (0..CELLS_PER_DEGREE)
                .map(|column| find_maximum(select_cell_span(row, column).iter().copied()))
                .collect()
        })
        .collect();
    (0..CELLS_PER_DEGREE)
        .map(|row| select_cell_span(&rows, row))
        .flat_map(|span| {
            (0..CELLS_PER_DEGREE)
                .map(move |column| find_maximum(span.iter().map(|row| row[column])))
        })
        .map(|elevation| {
            if elevation == VOID {
                VOID
            } else {
                elevation.max(0)
            }
        })
        .collect()
}

/// Returns the items of one axis that lie in cell `cell_index` or bound it.
fn select_cell_span<T>(axis: &[T], cell_index: usize) -> &[T] {
    let interval_count = axis.len() - 1;
    let first = cell_index * interval_count / CELLS_PER_DEGREE;
    let last = ((cell_index + 1) * interval_count).div_ceil(CELLS_PER_DEGREE);
    &axis[first..=last]
}

fn find_maximum(elevations: impl Iterator<Item = i16>) -> i16 {
    elevations.fold(VOID, i16::max)
}

pub fn encode_cells(cells: &[i16]) -> Vec<u8> {
    cells
        .iter()
        .flat_map(|&cell| round_up_elevation(cell).to_le_bytes())
        .collect()
}

/// Raises `elevation_m` to the last whole metre of its 10 ft step. Fewer distinct values compress
/// better, and an altitude rounded up to 100 ft, such as the MSA, stays the same.
fn round_up_elevation(elevation_m: i16) -> i16 {
    let Ok(elevation_m) = u32::try_from(elevation_m) else {
        return VOID;
    };
    let rounded_mm = (elevation_m * 1000).next_multiple_of(ELEVATION_STEP_MM);
    i16::try_from(rounded_mm / 1000).unwrap_or(i16::MAX)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn build_grid(side_length: usize, elevation: i16) -> ElevationGrid {
        ElevationGrid {
            side_length,
            samples: vec![elevation; side_length * side_length],
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig::with_cases(16))]

        #[test]
        fn keeps_single_peak_in_its_cell(side_length in 2_usize..700, row in 0_usize..700, column in 0_usize..700) {
            let (row, column) = (row % side_length, column % side_length);
            let mut grid = build_grid(side_length, 100);
            grid.samples[row * side_length + column] = 612;
            let get_cell_index = |index: usize| {
                (index * CELLS_PER_DEGREE / (side_length - 1)).min(CELLS_PER_DEGREE - 1)
            };

            let cells = reduce_by_maximum(&grid);

            let cell_index = get_cell_index(row) * CELLS_PER_DEGREE + get_cell_index(column);
            prop_assert_eq!(cells[cell_index], 612);
        }
    }

    #[test]
    fn does_not_spread_peak_to_other_cells() {
        let mut grid = build_grid(481, 100);
        grid.samples[481 + 1] = 612;

        let peak_count = reduce_by_maximum(&grid)
            .iter()
            .filter(|&&cell| cell == 612)
            .count();

        assert_eq!(peak_count, 1);
    }

    #[test]
    fn rounding_never_lowers_terrain_or_changes_msa() {
        let count_hundreds_of_feet = |meters: i16| (meters as u32 * 1000).div_ceil(30_480);
        for elevation_m in 0..3000 {
            let rounded_m = round_up_elevation(elevation_m);

            assert!((elevation_m..=elevation_m + 3).contains(&rounded_m));
            assert_eq!(
                count_hundreds_of_feet(rounded_m),
                count_hundreds_of_feet(elevation_m)
            );
        }
    }

    #[test]
    fn raises_sea_floor_to_zero() {
        assert_eq!(reduce_by_maximum(&build_grid(2, -80))[0], 0);
    }

    #[test]
    fn ignores_void_beside_valid_sample() {
        let mut grid = build_grid(241, VOID);
        grid.samples[0] = 150;

        assert_eq!(reduce_by_maximum(&grid)[..2], [150, VOID]);
    }
}

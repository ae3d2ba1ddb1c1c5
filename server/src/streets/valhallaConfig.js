const RESERVED_LABELS = 20_000;

const LIMITS = {
  max_locations: 50,
  max_matrix_location_pairs: 2500,
  max_distance: 250_000,
  max_matrix_distance: 250_000,
};

// Valhalla won't start without these, though we call none of the services they limit.
const UNUSED_LIMITS = {
  skadi: { max_shape: 750_000, min_resample: 10 },
  isochrone: {
    max_contours: 4,
    max_time_contour: 120,
    max_distance: 25_000,
    max_locations: 1,
    max_distance_contour: 200,
  },
  trace: {
    max_distance: 200_000,
    max_gps_accuracy: 100,
    max_search_radius: 100,
    max_shape: 16_000,
    max_alternates: 3,
    max_alternates_shape: 100,
  },
  max_alternates: 2,
  max_exclude_locations: 50,
  max_exclude_polygons_length: 10_000,
};

/** What `valhalla_build_config` writes, cut down to routing within cities. */
export const valhallaConfig = (tileFolder) => ({
  logging: { type: "" },
  mjolnir: {
    tile_dir: tileFolder,
    // Each of Node's four pool threads keeps a cache of its own.
    use_lru_mem_cache: true,
    max_cache_size: 128_000_000,
  },
  loki: {
    actions: ["locate", "route", "sources_to_targets"],
    use_connectivity: false,
    service_defaults: {
      // Left at its default, a point 10 km off the map would snap to the map's edge.
      search_cutoff: 500,
      // Passes over courtyards and car parks that lead nowhere.
      minimum_reachability: 100,
      radius: 0,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    costmatrix: { allow_second_pass: true },
    max_reserved_labels_count_astar: RESERVED_LABELS,
    max_reserved_labels_count_bidir_astar: RESERVED_LABELS,
    max_reserved_labels_count_dijkstras: RESERVED_LABELS,
    max_reserved_labels_count_bidir_dijkstras: RESERVED_LABELS,
  },
  meili: { default: { breakage_distance: 2000 } },
  service_limits: {
    auto: LIMITS,
    pedestrian: {
      ...LIMITS,
      min_multimodal_walking_distance: 1,
      max_multimodal_walking_distance: 10_000,
    },
    max_reachability: 100,
    max_radius: 200,
    ...UNUSED_LIMITS,
  },
});

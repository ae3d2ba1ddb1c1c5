export const MODE_ICONS = { walk: "walk-outline", drive: "car-outline" };

export const VISIBILITY_ICONS = {
  private: "lock-closed-outline",
  link: "link-outline",
  community: "people-outline",
};

/** Each theme's icon, and its gradient among the theme's `tiles`. */
export const THEME_TILES = {
  gourmet: { icon: "restaurant", gradient: "chilli" },
  day_to_night: { icon: "partly-sunny", gradient: "sea" },
  cafe_crawl: { icon: "cafe", gradient: "roast" },
  evening_out: { icon: "moon", gradient: "plum" },
  street_food: { icon: "fast-food", gradient: "saffron" },
  sweet_tooth: { icon: "ice-cream", gradient: "berry" },
  family: { icon: "balloon", gradient: "herb" },
  other: { icon: "trail-sign", gradient: "sea" },
};

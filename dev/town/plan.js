export const LAST_COLUMN = 19;
export const LAST_ROW = 21;
export const WEST_BANK = 5;

export const DISTRICTS = [
  { name: "Old Harbour", spot: [0, 2] },
  { name: "Chandlers' Quarter", spot: [-10, 3] },
  { name: "Abbey Hill", spot: [-6, 13] },
  { name: "Millrace", spot: [4, 12] },
  { name: "East Strand", spot: [12, 3] },
];

export const MAIN_ROWS = {
  0: "The Quays",
  4: "Merchants' Road",
  10: "Abbey Road",
  16: "Rampart Road",
};

export const MAIN_COLUMNS = {
  [-13]: "Beacon Road",
  [-7]: "Pilgrim Way",
  [-1]: "High Street",
  [WEST_BANK]: "Weir Road",
  [WEST_BANK + 1]: "Ferry Bank",
  13: "Station Road",
};

export const AVENUES = [
  { name: "Admiral's Avenue", from: [-1, 4], step: [-1, 1], blocks: 12 },
  { name: "Lime Avenue", from: [WEST_BANK + 1, 10], step: [1, -1], blocks: 10 },
];

export const PARKS = [
  { name: "Customs Green", west: 1, east: 3, south: 4, north: 6 },
  { name: "Abbey Gardens", west: -5, east: -1, south: 12, north: 16 },
  { name: "Signal Park", west: -17, east: -13, south: 1, north: 4 },
  { name: "Heron Meadow", west: 6, east: 9, south: 10, north: 14 },
  { name: "Sailmakers' Square", west: -7, east: -5, south: 2, north: 4 },
  { name: "Bandstand Park", west: 13, east: 15, south: 4, north: 7 },
];

const NAME_STEMS = `Anchor Alder Bakehouse Ballast Barley Bell Bellows Birch Bishop Boatyard
  Bramble Brewery Bridewell Candle Capstan Castle Chapel Cherry Cockle Compass Cooper Copper
  Coral Cormorant Corn Crane Curlew Dolphin Drapers Dune Elder Fathom Fennel Fern Flax Forge
  Fountain Foxglove Friary Fuchsia Gannet Garden Glover Gorse Granary Guild Hawthorn Hazel
  Heather Herring Holly Ivy Juniper Keel Kelp Kiln Lark Laurel Linen Lobster Mackerel Malt
  Mariner Market Mast Meadow Mulberry Netmaker Oak Orchard Otter Oyster Pearl Pebble Pilot
  Plover Potter Puffin Quarry Rowan Rudder Saffron Samphire Schooner Shingle Skipper Slate
  Sloe Spindle Tanner Tern Thistle Tide Tower Vine Weaver Well Willow Windmill Wren`;

const NAME_ENDINGS = ["Street", "Lane", "Row", "Terrace"];

export const STREET_NAMES = NAME_STEMS.split(/\s+/).flatMap((stem) =>
  NAME_ENDINGS.map((ending) => `${stem} ${ending}`),
);

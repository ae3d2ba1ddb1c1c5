import { skeleton } from "../print.js";

const list = (words) => words.trim().split(/\s+/).map(skeleton);

/** Articles and company forms, which a name keeps or drops freely. */
export const TRIMMINGS = list(`
  the and und et le la el il
  ltd limited llc inc co company corp plc pty pte gmbh ug kg ohg ag
  sa sas sarl srl sl slu bv nv ab oy ou as aps spzoo sdn bhd sti
`);

export const VENUE_TYPES = list(`
  restaurant restaurante ristorante restoran restaurang ravintola lokanta
  cafe caffe coffee kahvila bar pub tavern bistro brasserie trattoria osteria
  pizzeria grill kitchen cuisine diner deli bakery backerei boulangerie
  brewery steakhouse eatery cantina gaststatte imbiss
`);

/** Words that any receipt might print, on a line of their own. */
export const TILL_WORDS = list(`
  total subtotal summe cash card credit visa change tax vat tip service
  receipt invoice bill check ticket order table guest guests customer copy
  rechnung quittung beleg kasse tisch factura mesa kuitti kvitto
  server cashier counter sale store shop station terminal main house
  welcome willkommen bienvenue hello thank thanks you danke merci gracias
  open closed paid to go in out for here eat dine take away takeout drive thru delivery
  of purchase tel phone fax no nr reg till pos covers tafel masa bon
`);

export const MENU_WORDS = list(`
  menu breakfast brunch lunch dinner special happy hour food drink drinks fresh hot
  terrace patio garden lounge buffet express
  espresso cappuccino latte americano mocha macchiato tea chai water juice cola
  beer wine cocktail cocktails pizza pasta burger burgers sushi kebab doner falafel
  taco tacos tapas ramen noodles rice curry salad soup sandwich steak chicken fish
  chips fries bbq cake croissant bagel dessert gelato ice cream
  italian chinese japanese indian thai mexican greek turkish french korean asian
`);

export const STREET_TYPES = list(`
  street st road rd avenue ave av boulevard blvd drive dr lane ln way place
  row terrace crescent turnpike tpke aleja carrer
  square highway hwy parkway pkwy pike quay rue quai calle avenida plaza paseo
  via viale piazza corso rua jalan jln ulica ul strasse str platz weg gasse allee
  cadde caddesi cad sokak sokagi sok
`);

export const ADDRESS_WORDS = list(`
  north south east west northeast northwest southeast southwest
  no suite ste unit floor
`);

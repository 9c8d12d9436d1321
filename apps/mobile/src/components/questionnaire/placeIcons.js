export const PLACE_ICONS = {
  home: 'home-outline',
  work: 'briefcase-outline',
  transport: 'bus-outline',
  outdoors: 'trail-sign-outline',
  shop: 'storefront-outline',
  other: 'location-outline',
};

export { findHoleSponsor } from './placements';
export { default as SponsorLogo } from './SponsorLogo';

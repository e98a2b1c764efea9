export { localStorefront as storefront } from "./local_storefront";

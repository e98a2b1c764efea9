/** A browser has no health store. Phones have `.ios` and `.android` files beside this one. */
export { simulatedStore as platformStore } from "./simulated_store";

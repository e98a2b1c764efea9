declare module "*.woff2" {
    const address: string;
    export default address;
}

declare module "*.ttf" {
    const address: string;
    export default address;
}

declare module "*.png" {
    const asset: number;
    export default asset;
}

declare module "*.woff2" {
    const address: string;
    export default address;
}

declare module "*.ttf" {
    const asset: number;
    export default asset;
}

declare module "*.png" {
    const asset: number;
    export default asset;
}

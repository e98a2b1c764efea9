// The sheet's own input calls a focus API that react-native-web lacks.
export { TextInput as SheetInput } from "react-native";

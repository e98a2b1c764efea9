import "./state/background_task";
import "expo-router/entry";

import "@/services/health/background_task";
import "expo-router/entry";

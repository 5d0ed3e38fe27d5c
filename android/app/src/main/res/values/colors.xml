<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F4F7F8</color>
    <color name="app_primary">#005F73</color>
    <color name="ic_launcher_background">#005F73</color>
</resources>

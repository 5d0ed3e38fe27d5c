<?xml version="1.0" encoding="utf-8"?>
<!-- Derived from src/assets/images/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-12" android:translateY="-13.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M24,18h24a10,10 0 0 1 10,10v10a10,10 0 0 1 -10,10H35l-11,9v-9a10,10 0 0 1 -10,-10V28a10,10 0 0 1 10,-10z M22,33a3,3 0 1 0 6,0a3,3 0 1 0 -6,0z M31,33a3,3 0 1 0 6,0a3,3 0 1 0 -6,0z M43.414,25.586l6,6a2,2 0 0 1 0,2.828l-6,6a2,2 0 0 1 -2.828,-2.828L45.172,33l-4.586,-4.586a2,2 0 0 1 2.828,-2.828z" />
    </group>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group
        android:translateX="-9"
        android:translateY="-9">
        <path
            android:pathData="M19,18v28M27.7,18v28M36.3,18v28M45,18v28M13,41L51,23"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>

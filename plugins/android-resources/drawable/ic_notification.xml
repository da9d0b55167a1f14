<?xml version="1.0" encoding="utf-8"?>
<!-- The logo's silhouette, for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="72"
  android:viewportHeight="72">
  <group android:translateX="-12" android:translateY="-13">
    <path
      android:pathData="M37 31v-3a8 8 0 0 1 8-8h6a8 8 0 0 1 8 8v3"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="5" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M29 31h38a10 10 0 0 1 10 10v20a10 10 0 0 1-10 10H42l-12 9v-9h-1a10 10 0 0 1-10-10V41a10 10 0 0 1 10-10z" />
  </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
  <path
      android:fillColor="#FFFFFF"
      android:pathData="M10,18 a13,13 0 0 1 26,0 z" />
  <path
      android:strokeColor="#FFFFFF"
      android:strokeWidth="3.6"
      android:strokeLineCap="round"
      android:pathData="M4,25 h38 M11,32 h24 M19,39 h8" />
</vector>
